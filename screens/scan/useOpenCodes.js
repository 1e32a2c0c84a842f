// Acts on scanned, typed or linked values: opens the POI, asks which one, or says why not.
import { router } from 'expo-router';
import { useStore } from 'react-redux';
import { hideToast, showToast } from '../../components/kit';
import { MAX_CODE_LENGTH } from '../../constants/model';
import { useOpenPoi } from '../../hooks/useOpenPoi';
import { t } from '../../locales';
import { selectCanEdit } from '../../store/access';
import { selectCodeScope } from '../../store/codes';
import { openWorkspace, updateSettings } from '../../store/settings';
import { resolveCodes } from '../../utils/codeLookup';

function showUnknownCodeToast(codeValue, canEdit) {
  const isUsable = codeValue.length > 0 && codeValue.length <= MAX_CODE_LENGTH;
  const openPoiEditor = () => router.push({ pathname: '/poi-editor', params: { codeValue } });
  showToast({
    tone: 'warning',
    title: t('scan.notConfigured'),
    message: isUsable
      ? t('scan.unknownCode', { code: codeValue })
      : t('scan.unusableCode', { max: MAX_CODE_LENGTH }),
    actionLabel: t('scan.createPoi'),
    onAction: isUsable && canEdit ? openPoiEditor : undefined,
  });
}

function showOtherWorkspaceToast(workspace, onSwitch) {
  const details = workspace
    ? { actionLabel: t('scan.switchWorkspace', { name: workspace.name }), onAction: onSwitch }
    : { message: t('scan.workspaceMissing') };
  showToast({ tone: 'warning', title: t('scan.otherWorkspace'), ...details });
}

/** Returns `openCodes(values)`, which returns whether any POI matched. */
export function useOpenCodes(onAmbiguousMatch) {
  const store = useStore();
  const openPoi = useOpenPoi();

  function switchWorkspace({ id, isDemo }) {
    store.dispatch(isDemo ? updateSettings({ isDemoMode: true }) : openWorkspace(id));
  }

  return function openCodes(values) {
    const state = store.getState();
    const { kind, pois, workspace, codeValue } = resolveCodes(values, selectCodeScope(state));
    if (kind === 'unknown') {
      showUnknownCodeToast(codeValue, selectCanEdit(state));
      return false;
    }
    if (kind === 'otherWorkspace') {
      showOtherWorkspaceToast(workspace, () => {
        switchWorkspace(workspace);
        openCodes(values);
      });
      return false;
    }

    if (pois.length === 1) openPoi(pois[0]);
    else onAmbiguousMatch(pois);
    hideToast();
    return true;
  };
}
