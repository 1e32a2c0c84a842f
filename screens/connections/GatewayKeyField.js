// The key of a connection. A stored key is never put into the field; it can be replaced or removed.
import { useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { CheckboxRow, FormTextField, SECRET_INPUT } from '../../components/form';
import { Banner } from '../../components/kit';
import { t } from '../../locales';
import { loadKeyIfReadable } from '../../store/gatewayKeys';
import { connectionSchema } from '../../utils/schema';
import { getOrigin } from '../../utils/urls';

function useHasStoredKey(connection) {
  const dispatch = useDispatch();
  const [hasStoredKey, setHasStoredKey] = useState(false);
  useEffect(() => {
    if (!connection) return;
    dispatch(loadKeyIfReadable(connection)).then((key) => setHasStoredKey(key !== undefined));
  }, [connection, dispatch]);
  return hasStoredKey;
}

function isOtherOrigin(connection, typedBaseUrl) {
  const { success, data: baseUrl } = connectionSchema.shape.baseUrl.safeParse(typedBaseUrl);
  return success && getOrigin(baseUrl) !== getOrigin(connection.baseUrl);
}

export default function GatewayKeyField({ connection }) {
  const hasStoredKey = useHasStoredKey(connection);
  const [baseUrl, key] = useWatch({ name: ['baseUrl', 'key'] });
  const { field: removal } = useController({ name: 'isKeyRemoved' });
  const isKeyInvalidated = hasStoredKey && isOtherOrigin(connection, baseUrl);
  const canKeepKey = hasStoredKey && !isKeyInvalidated;

  return (
    <>
      <FormTextField
        name="key"
        label={t('connections.key')}
        hint={t(canKeepKey ? 'connections.storedKeyHint' : 'connections.keyHint')}
        {...SECRET_INPUT}
      />
      {isKeyInvalidated && key === '' && <Banner message={t('connections.hostChanged')} />}
      {canKeepKey && key === '' && (
        <CheckboxRow
          label={t('connections.removeKey')}
          isChecked={removal.value}
          onChange={removal.onChange}
        />
      )}
    </>
  );
}
