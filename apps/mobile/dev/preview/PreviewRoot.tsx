import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../../src/App';
import { i18n } from '../../src/i18n';
import type { Services } from '../../src/native';
import { createBrowserServices } from '../browser';
import { MailBanner } from './MailBanner';
import { apiUrl, applyLaunchParameters, textScale } from './parameters';
import { applyTextScale } from './textScale';
import { Workbench } from './Workbench';

const WORKBENCH_MIN_WIDTH = 800;

const isFramed = window.parent !== window;
const hasWorkbench = !isFramed && window.innerWidth >= WORKBENCH_MIN_WIDTH;

if (textScale !== 1) applyTextScale(textScale);
document.body.classList.toggle('framed', isFramed);
// The browser picks fonts for Han characters by the document's language.
i18n.on('languageChanged', tag => (document.documentElement.lang = tag));

async function prepareServices(): Promise<Services> {
  const services = await createBrowserServices(apiUrl);
  await applyLaunchParameters(services);
  return services;
}

function BrowserApp() {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void prepareServices().then(setServices), []);
  if (!services) return null;

  // react-native-web resolves start and end styles from `dir`, which the native props type lacks.
  const directionProps = { dir: services.localization.getLayoutDirection() };
  return (
    <View style={styles.root} {...directionProps}>
      <App services={services} />
      {!isFramed && <MailBanner />}
    </View>
  );
}

export function PreviewRoot() {
  return hasWorkbench ? <Workbench /> : <BrowserApp />;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
