export { createMapStyle, MAP_BACKGROUND_COLOR, type MapStyleOptions } from './mapStyle';
export { createRouteFeatures, ROUTE_LAYERS, ROUTE_SOURCE_ID, type RouteLine } from './routeLayers';
export { useGlidingPose } from './useGlidingPose';
export { getFitBounds, getMapAttribution, getPanBounds, MAP_ZOOM } from './viewport';
