.page {
  display: flex;
  min-height: 100dvh;
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--mantine-spacing-md);
  min-width: 0;
  max-width: 76rem;
  margin-inline: auto;
  padding: var(--mantine-spacing-lg);
}

.panel {
  position: sticky;
  top: 0;
  flex: 0 0 25rem;
  height: 100dvh;
  min-width: 0;
  padding: var(--mantine-spacing-lg);
  overflow-y: auto;
  outline: 0;
  border-left: 1px solid var(--divider);
  background: var(--card);
}

@media (width < 70em) {
  .page {
    flex-direction: column;
  }

  .content {
    width: 100%;
    padding: var(--mantine-spacing-md);
  }

  .panel {
    position: static;
    flex: none;
    order: -1;
    height: auto;
    border-left: 0;
  }
}
