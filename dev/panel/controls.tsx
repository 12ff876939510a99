import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

interface FieldProps<State, Field extends keyof State> {
  label: string;
  store: StoreApi<State>;
  field: Field;
}

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** One button per entry, keyed by its label. */
export function PanelButtons({ actions }: { actions: Record<string, () => unknown> }): ReactNode {
  return (
    <div className="buttons">
      {Object.entries(actions).map(([label, action]) => (
        <button key={label} onClick={() => action()}>
          {label}
        </button>
      ))}
    </div>
  );
}

/** A checkbox bound to a boolean field of a fake's store. */
export function PanelCheckbox<State, Field extends keyof State>({
  label,
  store,
  field,
}: FieldProps<State, Field>): ReactNode {
  const isChecked = useStore(store, (state) => Boolean(state[field]));
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={() => store.setState((state) => ({ ...state, [field]: !isChecked }))}
      />
    </label>
  );
}

/** A select bound to a string or number field of a fake's store. */
export function PanelSelect<State, Field extends keyof State>({
  label,
  store,
  field,
  options,
}: FieldProps<State, Field> & { options: readonly State[Field][] }): ReactNode {
  const value = useStore(store, (state) => state[field]);
  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={({ target }) =>
          store.setState((state) => ({ ...state, [field]: options[target.selectedIndex] }))
        }
      >
        {options.map(String).map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
