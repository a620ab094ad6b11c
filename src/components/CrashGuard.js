import { Component } from 'react';
import { t } from '../i18n/index.js';
import FatalError from './FatalError.js';

/** Catches a crash while drawing. Data and playback live outside React, so a restart loses neither. */
export default class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    const restart = () => this.setState({ hasCrashed: false });
    return (
      <FatalError
        title={t('crash.title')}
        message={t('crash.message')}
        actions={[{ label: t('crash.restart'), onPress: restart }]}
      />
    );
  }
}
