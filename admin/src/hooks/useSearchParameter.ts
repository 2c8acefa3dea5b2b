import { useSearchParams } from 'react-router';

/** State in the URL's query, which survives Back and a reload. Unknown values read as undefined. */
export function useSearchParameter<Value extends string = string>(
  name: string,
  allowedValues?: readonly Value[],
): [Value | undefined, (value: Value | undefined) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const value = (searchParams.get(name) ?? undefined) as Value | undefined;

  function setValue(nextValue: Value | undefined): void {
    // `searchParams` would be stale in a debounced call or a second call of one event.
    const nextParams = new URLSearchParams(window.location.search);
    if (nextValue) nextParams.set(name, nextValue);
    else nextParams.delete(name);
    setSearchParams(nextParams, { replace: true, preventScrollReset: true });
  }

  return [value && allowedValues && !allowedValues.includes(value) ? undefined : value, setValue];
}
