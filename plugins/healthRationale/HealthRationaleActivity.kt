import android.os.Bundle
import android.widget.Button
import androidx.appcompat.app.AppCompatActivity

/** Shows the privacy text. It starts no JavaScript, so it also works before onboarding. */
class HealthRationaleActivity : AppCompatActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    setContentView(R.layout.health_rationale)
    findViewById<Button>(R.id.health_rationale_close).setOnClickListener { finish() }
  }
}
