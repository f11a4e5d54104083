import { useState } from 'react';
import { Row, RowGroup } from '@/components/Row';
import { labelOf, LanguagePicker } from '@/modules/languages';
import { useSettings } from '@/state/settings';
import { useT } from '../strings';

const ROWS = [
  { field: 'nativeLang', icon: 'home', offer: 'all' },
  { field: 'sourceLang', icon: 'edit-3', offer: 'source' },
  { field: 'targetLang', icon: 'globe', offer: 'target' },
] as const;

export function LanguageRows() {
  const t = useT();
  const settings = useSettings();
  const [open, setOpen] = useState<(typeof ROWS)[number] | null>(null);
  return (
    <>
      <RowGroup label={t('languages')}>
        {ROWS.map((row) => (
          <Row
            key={row.field}
            icon={row.icon}
            label={t(row.field)}
            value={labelOf(settings[row.field])}
            onPress={() => setOpen(row)}
            testID={`setting-${row.field}`}
          />
        ))}
      </RowGroup>
      {open && (
        <LanguagePicker
          title={t(open.field)}
          offer={open.offer}
          selected={settings[open.field]}
          onSelect={(code) => useSettings.setState({ [open.field]: code })}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
