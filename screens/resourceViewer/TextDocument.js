// A plain text document, in UTF-8 or UTF-16.
import { useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Text } from '../../components/kit';
import { CONTENT_COLUMN } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';

export default function TextDocument({ localPath, onError }) {
  const { files } = useServices();
  const [text, setText] = useState('');

  useEffect(() => {
    files.readBytes(localPath).then((bytes) => setText(legacyHookDecode(bytes, 'utf-8')), onError);
  }, [files, localPath, onError]);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={CONTENT_COLUMN}>
      <Text selectable>{text}</Text>
    </ScrollView>
  );
}
