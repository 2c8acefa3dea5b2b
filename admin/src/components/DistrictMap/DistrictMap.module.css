.frame {
  --map-land: #e8ebe3;
  --map-road: #ffffff;

  position: relative;
  flex: none;
  /* Keeps Leaflet's z-indexes below dialogs and menus. */
  isolation: isolate;
  overflow: hidden;
  border-radius: 20px;
  background: var(--map-land);
}

:global([data-mantine-color-scheme='dark']) .frame {
  --map-land: #1c2120;
  --map-road: #363d39;
}

.frame:has(.map:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.frame .map {
  height: 100%;
  background: none;
  font: inherit;
}

.frame[data-picking] .map {
  cursor: crosshair;
}

/* Marks the position that Enter picks. */
.frame[data-picking] .map:focus-visible::after {
  content: '+';
  position: absolute;
  top: 50%;
  left: 50%;
  z-index: 1000;
  font-size: 32px;
  translate: -50% -50%;
}

.frame .map :global(.leaflet-bar) {
  overflow: hidden;
  border: 0;
  border-radius: 12px;
  box-shadow: 0 1px 4px rgb(0 0 0 / 20%);
}

.frame .map :global(.leaflet-bar a) {
  border: 0;
  background: var(--card);
  color: var(--foreground);
  outline-offset: -2px;
}

.street {
  stroke: var(--map-road);
}

.overlay {
  position: absolute;
  translate: -50% -50%;
}

.streetName {
  color: var(--foreground-muted);
  font-size: 11px;
  white-space: nowrap;
}

.pin,
.cluster {
  display: grid;
  place-items: center;
  width: 34px;
  height: 34px;
  padding: 0;
  border: 2px solid var(--card);
  border-radius: 50%;
  box-shadow: 0 2px 5px rgb(0 0 0 / 25%);
  color: var(--card);
  pointer-events: auto;
}

button.pin,
.cluster {
  cursor: pointer;
}

.pin {
  font-size: 16px;
}

.pin[data-selected] {
  width: 46px;
  height: 46px;
  font-size: 22px;
}

.cluster {
  width: 40px;
  height: 40px;
  background: var(--foreground);
  font-size: 13px;
  font-weight: 600;
}

.menu {
  max-height: 280px;
  overflow-y: auto;
}

.attribution {
  position: absolute;
  right: 12px;
  bottom: 0;
  z-index: 1000;
  padding: 0 6px;
  background: var(--card);
  font-size: 11px;
}
