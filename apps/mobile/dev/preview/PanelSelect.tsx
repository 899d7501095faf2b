interface PanelSelectProps<Value extends string> {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange: (value: Value) => void;
}

export function PanelSelect<Value extends string>({
  label,
  value,
  options,
  onChange,
}: PanelSelectProps<Value>) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
