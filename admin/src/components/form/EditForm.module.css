.columns {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: var(--mantine-spacing-md);
}

.footer {
  position: sticky;
  z-index: 5;
  bottom: 0;
  margin-bottom: calc(-1 * var(--mantine-spacing-md));
  padding-block: var(--mantine-spacing-sm);
  background: var(--background);
}

/* Keeps a focused field clear of the pinned footer. */
html:has(.footer) {
  scroll-padding-block: 2rem 6rem;
}
