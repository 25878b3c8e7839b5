import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { links } from '../../services/links';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

describe('links', () => {
  it('dials an extension after a pause', () => {
    links.dialNumber('+12025550142;ext=12');

    expect(openURL).toHaveBeenLastCalledWith('tel:+12025550142,12');
  });

  it('opens the maps app of the platform', () => {
    links.openDirections({ lat: 0, lng: -75.5 });

    expect(openURL).toHaveBeenLastCalledWith(
      Platform.select({ ios: 'maps://?daddr=0,-75.5', android: 'geo:0,-75.5?q=0,-75.5' }),
    );
  });
});
