.countCard {
  color: inherit;

  &:hover {
    background: var(--card-inset);
  }
}

.chart {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 0.25rem 0.5rem;
  color: var(--foreground-muted);
  font-size: var(--mantine-font-size-xs);
}

.valueAxis {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  margin-block: -0.6em;
  text-align: right;
}

.dayAxis {
  display: flex;
  grid-column: 2;
  justify-content: space-between;
}

.plot {
  display: flex;
  gap: 0.8%;
  height: 9rem;
  border-bottom: 1px solid var(--divider);
  background: linear-gradient(var(--divider) 1px, transparent 1px) top / 100% 50%;
}

.day {
  display: flex;
  flex: 1;
  align-items: flex-end;
  gap: 1px;

  &:hover {
    background: var(--card-inset);
  }
}

.bar {
  flex: 1;
  border-radius: 3px 3px 0 0;
}

/* Series differ in fill as well as colour. */
.outlined {
  background: var(--info-container);
  box-shadow: inset 0 0 0 1.5px var(--info);
}

.filled {
  background: var(--primary);
}

.swatch {
  width: 0.75rem;
  height: 0.75rem;
  border-radius: 3px;
}
