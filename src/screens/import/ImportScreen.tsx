import { useState } from 'react';
import { ImportPreview } from './components/ImportPreview';
import { ImportSource, type Source } from './components/ImportSource';

export function ImportScreen() {
  const [source, setSource] = useState<Source>();
  const [pasted, setPasted] = useState('');
  return source ? (
    <ImportPreview {...source} onBack={() => setSource(undefined)} />
  ) : (
    <ImportSource pasted={pasted} onPaste={setPasted} onChoose={setSource} />
  );
}
