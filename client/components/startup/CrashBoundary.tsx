import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ComponentType, type ReactNode } from 'react';

interface CrashBoundaryProps {
  Fallback: ComponentType<{ onRestart: () => void }>;
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Replaces the tree after a render error. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
    hideSplashScreen();
  }

  override render(): ReactNode {
    const { Fallback, children } = this.props;
    return this.state.hasCrashed ? (
      <Fallback onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      children
    );
  }
}
