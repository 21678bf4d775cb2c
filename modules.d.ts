/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.svg' {
  import type { ComponentType } from 'react';
  import type { SvgProps } from 'react-native-svg';

  const Artwork: ComponentType<SvgProps>;
  export default Artwork;
}

declare module '*.pbf' {
  const assetId: number;
  export default assetId;
}

declare module '*.pmtiles' {
  const assetId: number;
  export default assetId;
}
