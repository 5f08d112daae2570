export { WaypointList as Waypoints } from './WaypointList';
