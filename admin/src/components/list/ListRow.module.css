.list {
  container-type: inline-size;
  margin: 0;
  padding: 0;
  overflow: hidden;
  border-radius: var(--mantine-radius-lg);
  background: var(--card);
  list-style: none;
}

.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);

  & + & {
    border-top: 1px solid var(--divider);
  }

  &:has(.target):hover,
  &[data-selected] {
    background: var(--card-inset);
  }
}

/* The title's link covers the row, so the row can also hold controls of its own. */
.target {
  max-width: 100%;
  color: inherit;
  font: inherit;
  outline: 0;
  text-decoration: none;

  &::after {
    content: '';
    position: absolute;
    inset: 0;
    border-radius: var(--mantine-radius-lg);
  }

  &:focus-visible::after {
    outline: 2px solid var(--primary);
    outline-offset: -2px;
  }
}

.accessory {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: var(--mantine-spacing-xs);
  max-width: 55%;

  & :is(a, button, input) {
    position: relative;
    z-index: 1;
  }
}

/* In a narrow list, the end of the row moves below the text, which would be cut to a few letters. */
@container (width < 30rem) {
  .row {
    flex-wrap: wrap;
    row-gap: var(--mantine-spacing-xs);
  }

  .accessory:last-child:not(:has(> svg:only-child)) {
    flex-basis: 100%;
    justify-content: flex-start;
    max-width: none;
    padding-left: calc(44px + var(--mantine-spacing-sm));
  }
}
