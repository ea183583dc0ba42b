import { Component } from 'react';
import { Platform, View } from 'react-native';

const { phone } = globalThis;

export const PROVIDER_GOOGLE = 'google';

export const Marker = (props) => <View testID="google-marker" {...props} />;
export const Circle = (props) => <View testID="google-circle" {...props} />;
export const Polyline = (props) => <View testID="google-route" {...props} />;

/** A test sends it `mapReady` and `mapLoaded`, and reads where it was asked to move. */
export default class MapView extends Component {
  moves = [];

  componentDidMount() {
    phone.maps.push(this);
    if (!phone.config.extra.hasMapKey[Platform.OS]) throw new Error('API key not found');
  }

  animateToRegion(region) {
    this.moves.push(region);
  }

  render() {
    return <View testID="google-map" {...this.props} />;
  }
}
