import type { CSSProperties, ReactElement } from 'react';
import { fontFamilies, palette, radii } from '../../src/theme';
import { SCENARIO_OPTIONS, type Scenario } from '../scenario';

const TEXT_PARAMETERS = ['tripCount', 'position', 'now', 'weatherBaseUrl'] as const;

function eraseStorage(): void {
  localStorage.clear();
  // The deletion completes when the form's navigation closes this page's connection.
  indexedDB.deleteDatabase('tinemark-files');
}

/** A plain form: submitting it reloads the preview with its fields as query parameters. */
export function ScenarioPanel({ scenario }: { scenario: Scenario }): ReactElement {
  return (
    <form aria-label="Preview settings" style={styles.panel}>
      <h2 style={styles.title}>Preview settings</h2>
      {Object.entries(SCENARIO_OPTIONS).map(([name, options]) => (
        <label key={name} style={styles.row}>
          {name}
          <select
            name={name}
            defaultValue={scenario[name as keyof typeof SCENARIO_OPTIONS]}
            style={styles.control}
          >
            {options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      {TEXT_PARAMETERS.map(name => (
        <label key={name} style={styles.row}>
          {name}
          <input name={name} defaultValue={scenario[name]} style={styles.control} />
        </label>
      ))}
      <button style={styles.control}>Apply</button>
      <button style={styles.control} onClick={eraseStorage}>
        Apply as a fresh install
      </button>
    </form>
  );
}

const styles = {
  panel: { display: 'grid', gap: 8, width: 280, font: `14px ${fontFamilies.medium}`, color: palette.caption },
  title: { margin: 0, font: `22px ${fontFamilies.condensedBold}`, color: palette.onSurface },
  row: { display: 'grid', gridTemplateColumns: '116px 164px', alignItems: 'center' },
  control: {
    padding: 8,
    font: 'inherit',
    color: palette.onSurface,
    background: palette.surface,
    border: `1px solid ${palette.outlineVariant}`,
    borderRadius: radii.badge,
  },
} satisfies Record<string, CSSProperties>;
