import { createDeviceServices } from '@services/deviceServices';
import type { Services } from '@services/types';
import { Linking } from 'react-native';

import { App } from '../App';
import { createScenario } from './scenarios';
import { createFakeLinks, createFakeScreenReader } from '../test/fakes/fakeServices';

/** Reads the parameters `scenario` and `link` from the URL that opened the dev entry. */
export async function createDevApp() {
  const { searchParams } = new URL((await Linking.getInitialURL()) ?? 'mazeline://');
  const scenarioName = searchParams.get('scenario');
  const services: Services = {
    ...createDeviceServices(),
    // A browser always reports a screen reader, and has no app links.
    screenReader: createFakeScreenReader(),
    links: createFakeLinks(searchParams.get('link')),
    ...(scenarioName && createScenario(scenarioName)),
  };
  return function DevApp() {
    return <App services={services} />;
  };
}
