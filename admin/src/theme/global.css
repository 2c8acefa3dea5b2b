body {
  background: var(--background);
  overflow-wrap: break-word;
}

svg {
  flex-shrink: 0;
}

:focus-visible {
  outline-color: var(--primary);
}

/* Fields are filled and hold their label, as in the phone app. */
.mantine-Input-wrapper[data-variant='default'] {
  --input-bg: var(--card-inset);
  --input-bd: transparent;
  --input-disabled-bg: var(--card-inset);
  --field-focus-color: var(--primary);
  --input-color: var(--foreground);
  --input-fz: var(--mantine-font-size-md);
  --input-padding: 0.875rem;

  &[data-error] {
    --input-bd: var(--error);
    --field-focus-color: var(--error);
  }

  &:focus-within > .mantine-Input-input {
    border-color: var(--field-focus-color);
    box-shadow: 0 0 0 1px var(--field-focus-color);
  }
}

.mantine-InputWrapper-root:has(> label + .mantine-Input-wrapper) {
  position: relative;

  & > label {
    position: absolute;
    z-index: 1;
    inset: 0.5rem 0.9375rem auto;
    overflow: hidden;
    color: var(--foreground-muted);
    font-size: var(--mantine-font-size-xs);
    font-weight: 500;
    text-overflow: ellipsis;
    white-space: nowrap;
    pointer-events: none;
  }

  & .mantine-Input-input {
    height: auto;
    min-height: 3.5rem;
    padding-block: 1.5rem 0.4375rem;
    line-height: 1.5;
  }

  & .mantine-PasswordInput-innerInput {
    padding-top: 1rem;
  }
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  font-size: 0.8125rem;
  line-height: 1.35;
}

.mantine-Input-wrapper ~ :is(.mantine-InputWrapper-description, .mantine-InputWrapper-error) {
  padding-inline: 0.9375rem;
}

:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked, :disabled, [data-error]) {
  border-color: var(--foreground-muted);
}

.mantine-Switch-input:checked + .mantine-Switch-track {
  --switch-thumb-bg: var(--on-primary);
}

.mantine-Switch-input:not(:checked) + .mantine-Switch-track {
  --switch-bg: var(--card-inset);
  --switch-thumb-bg: var(--foreground-muted);

  box-shadow: inset 0 0 0 1px var(--foreground-muted);
}

.mantine-Modal-title {
  font-size: var(--mantine-font-size-xl);
  font-weight: 600;
  line-height: 1.3;
}

.mantine-Notification-description {
  color: var(--foreground);
}
