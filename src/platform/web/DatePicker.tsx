import type { DatePickerProps } from '../types';

export function DatePicker({ label, value, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max="9999-12-31"
      required
      className="absolute inset-0 h-full w-full cursor-pointer rounded-lg bg-surface px-3 font-regular text-ink opacity-0 focus-visible:opacity-100"
      onClick={event => event.currentTarget.showPicker()}
      onChange={event => event.target.value && onChange(event.target.value)}
    />
  );
}
