import { Component, lazy, Suspense } from 'react';
import { Banner } from './Banner';
import { Spinner } from './Loaded';

/** Shows `fallback` in place of children that throw. */
export class Boundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  componentDidCatch() {
    this.props.onFailure?.();
  }

  render() {
    return this.state.hasFailed ? this.props.fallback : this.props.children;
  }
}

const NOT_LOADED = (
  <Banner
    icon="cloud-off-outline"
    text="This part could not be loaded. Open the app again when you are online."
  />
);

/** A module's default component, whose code the web app fetches only when it is shown. */
export function loadedOnDemand(load) {
  const Part = lazy(load);
  return function OnDemand(props) {
    return (
      <Boundary fallback={NOT_LOADED}>
        <Suspense fallback={<Spinner />}>
          <Part {...props} />
        </Suspense>
      </Boundary>
    );
  };
}
