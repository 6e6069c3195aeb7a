import { Component } from 'react';
import { dropCache } from '../shared/profiles/cache';
import { raiseGate } from '../shared/profiles/stage';
import { inTurn } from '../shared/profiles/turns';

/**
 * A profile whose screens fail to render loses its cache and gives way to the switcher. Otherwise
 * one bad entry would end the app at every start, for every profile on the phone.
 */
export class Recovery extends Component {
  state = { error: null };

  static getDerivedStateFromError = (error) => ({ error });

  componentDidCatch() {
    inTurn(() => dropCache(this.props.userId).catch(() => {})).then(() => raiseGate());
  }

  render() {
    // With nobody signed in there is no cache to blame, and nowhere else to go.
    if (this.state.error && !this.props.userId) throw this.state.error;
    return this.state.error ? null : this.props.children;
  }
}
