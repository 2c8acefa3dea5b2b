.shell {
  display: flex;
}

.sidebar {
  position: sticky;
  z-index: 10;
  top: 0;
  display: flex;
  flex: 0 0 15rem;
  flex-direction: column;
  height: 100dvh;
  min-width: 0;
  border-right: 1px solid var(--divider);
  background: var(--card);
}

.navigation {
  flex: 1;
  padding: 2px var(--mantine-spacing-sm) var(--mantine-spacing-sm);
  overflow-y: auto;
  scroll-padding-block: 3rem;
  scrollbar-width: thin;
  /* A shadow marks entries below the edge. The first layer covers it at the end of the list. */
  background:
    linear-gradient(transparent, var(--card) 50%) bottom / 100% 3rem no-repeat local,
    linear-gradient(transparent, var(--divider)) bottom / 100% 1.25rem no-repeat scroll;
}

.link {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 2rem;
  padding-inline: var(--mantine-spacing-sm);
  border-radius: 0.75rem;
  color: inherit;
  text-decoration: none;

  &:hover {
    background: var(--card-inset);
  }

  &[aria-current='page'] {
    background: var(--primary-container);
    color: var(--primary);
    font-weight: 500;
  }
}

.account {
  width: 100%;
  padding: var(--mantine-spacing-sm) 1.25rem;
  border-top: 1px solid var(--divider);
  outline-offset: -2px;

  &:hover {
    background: var(--card-inset);
  }
}

.main {
  flex: 1;
  min-width: 0;
  outline: 0;
}

.skipLink {
  position: fixed;
  z-index: 300;
  top: 0.5rem;
  left: 0.5rem;

  &:not(:focus) {
    transform: translateY(-200%);
  }
}

@media (width < 48em) {
  .shell {
    flex-direction: column;
  }

  .sidebar {
    position: static;
    flex: none;
    height: auto;
    border-right: 0;

    &:not([data-expanded]) :is(.navigation, .account) {
      display: none;
    }
  }
}
