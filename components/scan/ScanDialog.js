// Asks for a typed code or, given `choices`, for one of several POIs. One dialog serves both,
// because iOS cannot present a modal while another is closing.
import { useState } from 'react';
import { POI_TYPE_ICONS } from '../../constants/icons';
import { t } from '../../locales';
import { describePoi } from '../../utils/poiText';
import { Dialog, Row, Text, TextField } from '../kit';

function PoiChoices({ pois, onChoose }) {
  return (
    <>
      <Text color="supporting">{t('scan.choiceMessage')}</Text>
      {pois.map((poi) => (
        <Row
          key={poi.id}
          icon={POI_TYPE_ICONS[poi.type]}
          label={poi.name}
          description={`${describePoi(poi)}\n${poi.codeValue}`}
          onPress={() => onChoose(poi)}
        />
      ))}
    </>
  );
}

export function ScanDialog({ choices, initialCode, onSubmitCode, onChoose, onClose }) {
  const [code, setCode] = useState(initialCode);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isBlank = code.trim() === '';
  const cancelAction = { label: t('common.cancel'), variant: 'neutral', onPress: onClose };

  function submitCode() {
    setIsSubmitted(true);
    if (!isBlank) onSubmitCode(code);
  }

  if (choices) {
    return (
      <Dialog title={t('scan.choiceTitle')} actions={[cancelAction]} onClose={onClose}>
        <PoiChoices pois={choices} onChoose={onChoose} />
      </Dialog>
    );
  }
  const actions = [cancelAction, { label: t('scan.open'), onPress: submitCode }];
  return (
    <Dialog title={t('scan.typeCode')} actions={actions} onClose={onClose}>
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        label={t('scan.code')}
        hint={t('scan.codeHint')}
        error={isSubmitted && isBlank && t('scan.codeRequired')}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
      />
    </Dialog>
  );
}
