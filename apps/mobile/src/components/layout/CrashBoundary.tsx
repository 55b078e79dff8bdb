import { Component, type ReactNode } from 'react';
import { EmptyNote } from '@/components/common';
import { Interlude } from './Interlude';

/** Keeps a fault in one screen from closing the app, and with it a recording or an upload. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Interlude>
        <EmptyNote
          icon="alert-circle-outline"
          title="That screen hit a wrong note"
          message="Your recordings and saved work are safe."
          action={{ label: 'Start again', onPress: () => this.setState({ crashed: false }) }}
        />
      </Interlude>
    );
  }
}
