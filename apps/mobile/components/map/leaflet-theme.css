.ride-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

/* On a phone the sheet covers the foot of the map, and fingers do the zooming. */
@media (max-width: 767px) {
  .ride-map .leaflet-bottom {
    bottom: 28px;
  }
  .ride-map .leaflet-control-zoom {
    display: none;
  }
}
