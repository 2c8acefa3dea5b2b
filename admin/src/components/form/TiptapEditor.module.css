.root {
  border: 0;
  border-radius: var(--mantine-radius-md);
  background: var(--card-inset);

  &:focus-within {
    box-shadow: 0 0 0 2px var(--primary);
  }
}

.toolbar {
  gap: var(--mantine-spacing-xs);
  padding: var(--mantine-spacing-xs) 0.9375rem;
  border-color: var(--divider);
  background: transparent;
}

.controlsGroup {
  flex-wrap: wrap;
  background: transparent;
}

.control:not(:hover, [data-active]) {
  background: transparent;
}

.content {
  background: transparent;

  & :global(.ProseMirror) {
    min-height: 14rem;
  }

  & table {
    margin-bottom: var(--mantine-spacing-md);
  }

  & :is(th, td) {
    border: 1px solid var(--divider);
    color: inherit;
  }

  & :is(th, td) > p:last-child {
    margin-bottom: 0;
  }

  & :global(.selectedCell) {
    background: var(--primary-container);
  }

  & img:global(.ProseMirror-selectednode) {
    outline: 2px solid var(--primary);
  }
}
