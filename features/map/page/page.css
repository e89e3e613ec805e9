@import 'leaflet/dist/leaflet.css';

@font-face {
  font-family: 'Public Sans';
  src: url('@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf');
}

@font-face {
  font-family: 'Public Sans';
  font-weight: 600;
  src: url('@expo-google-fonts/public-sans/600SemiBold/PublicSans_600SemiBold.ttf');
}

html,
body,
#map {
  height: 100%;
  margin: 0;
}

#map {
  background: var(--background);
  color: var(--text);
  font-family: 'Public Sans';
  white-space: nowrap;
  user-select: none;
  -webkit-touch-callout: none;
}

/* The outline extends the shade of "no coverage" beyond the image. */
.leaflet-image-layer {
  outline: 150vmax solid;
}

/* When the next frame is slow to arrive, the previous one fades, so that it is not read as the selected time. */
.leaflet-image-layer.superseded {
  opacity: 0.25;
  transition: opacity 200ms 400ms;
}

.name {
  text-shadow:
    1px 0 1px var(--background),
    -1px 0 1px var(--background),
    0 1px 1px var(--background),
    0 -1px 1px var(--background),
    0 0 2px var(--background);
}

.town,
.weather-marker {
  position: absolute;
  display: flex;
  align-items: center;
  transform-origin: 0 0;
}

.town {
  --dotSize: 5px;
  font-size: 13px;
  line-height: 18px;
  transform: scale(var(--fontScale)) translate(calc(var(--dotSize) / -2), -50%);
}

.town.highlighted {
  --dotSize: 12px;
  font-weight: 600;
}

.town::before {
  content: '';
  width: var(--dotSize);
  height: var(--dotSize);
  margin-right: 5px;
  border-radius: 50%;
  background: var(--text);
  box-shadow: 0 0 0 1.5px var(--background);
}

.weather-marker {
  flex-direction: column;
  padding: 2px 0;
  font-size: 12px;
  line-height: 16px;
  transform: scale(var(--fontScale)) translate(-50%, -16px);
}

.weather-marker:active {
  opacity: 0.45;
}

.pill {
  display: flex;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  min-width: 62px;
  height: 28px;
  padding-right: 2px;
  border: 1.25px solid;
  border-radius: 14px;
  background: var(--background);
  font-size: 15px;
}

.glyph {
  width: 24px;
  height: 24px;
  margin-right: 1px;
  mask-size: contain;
}
