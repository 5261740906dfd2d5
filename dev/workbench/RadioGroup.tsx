import { useId } from 'react';

interface RadioGroupProps<Value extends string> {
  label: string;
  optionLabels: Partial<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string>(props: RadioGroupProps<Value>) {
  const { label, optionLabels, value, onChange } = props;
  const name = useId();

  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="options">
        {(Object.keys(optionLabels) as Value[]).map((option) => (
          <label key={option}>
            <input
              type="radio"
              name={name}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {optionLabels[option]}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
