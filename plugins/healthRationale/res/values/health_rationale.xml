<?xml version="1.0" encoding="utf-8"?>
<resources>
  <!-- The system keeps a dialog window clear of the status and navigation bars. -->
  <style name="Theme.App.HealthRationale" parent="Theme.AppCompat.DayNight.Dialog.MinWidth">
    <item name="windowNoTitle">true</item>
  </style>

  <string name="health_rationale_title">Briskweek and your privacy</string>
  <string name="health_rationale_body"><b>What Briskweek reads</b>
    \nYour workouts, with the calories and heart rate recorded during them. It reads the last 12
    weeks when you connect, then checks for new workouts, also while the app is closed. It never
    adds to or changes anything in Health Connect.
    \n\n<b>Why</b>
    \nTo work out your MET-hours for each week, and your time in heart-rate zones.
    \n\n<b>Where it is kept</b>
    \nOnly on this phone, encrypted. Briskweek has no account, adverts or tracking, and it cannot
    connect to the internet. Nothing leaves your phone unless you send it.
    \n\n<b>Who can see it</b>
    \nNobody else, unless you choose to share a report. A backup that you save is locked with your
    own password.
    \n\n<b>Your choices</b>
    \nYou can turn off access in Health Connect at any time and still add workouts by hand.
    Briskweek keeps what it has read until you choose “Delete all data” in its Settings or remove
    the app.
  </string>
  <string name="health_rationale_close">Close</string>
</resources>
