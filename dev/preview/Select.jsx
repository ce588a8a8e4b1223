/** `options` maps each value to its label. */
export default function Select({ label, options, value, onChange }) {
  return (
    <label>
      {label}
      <select aria-label={label} value={value} onChange={event => onChange(event.target.value)}>
        {Object.entries(options).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  )
}
