import './support/hermesDecoding';

import { render, screen } from '@testing-library/react-native';
import { zipSync } from 'fflate';

import { ImportPreview } from '@/components/exchange/ImportPreview/ImportPreview';
import { createDefaultChoices } from '@/core/exchange/preview/applyChoices';
import { prepareImport } from '@/core/exchange/preview/prepareImport';
import { createPhoneExchangeServices } from '@/services/exchange/phoneExchangeServices';

import { baseServices, countingIds } from '../support/baseServices';
import { reading } from '../support/boundaries';
import { box } from '../support/boundaryTexts';
import { writeShapefile } from '../support/shapefiles';
import { createTestTask } from '../support/tasks';

const NOTATION = { metric: 'm', imperial: 'ft', leadingUnit: 'm', decimalMark: '.' } as const;

test('a phone previews a projected shapefile whose names are in Windows-1252', async () => {
  createPhoneExchangeServices(baseServices());
  const rings = [box(700_000, 6_600_000, 700_100, 6_600_100)];
  const files = writeShapefile([{ rings, name: 'Pré Müller' }], 'latin1');
  const { result } = await reading(zipSync({ ...files, 'fields.prj': Buffer.from('EPSG:2154') }));
  const prepared = await prepareImport(result.value, [], countingIds(), createTestTask());

  render(
    <ImportPreview
      prepared={prepared}
      choices={createDefaultChoices(prepared)}
      notation={NOTATION}
      onChoose={jest.fn()}
    />,
  );
  expect(await screen.findByText('France', {}, { timeout: 60_000 })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Pré Müller' })).toBeChecked();
});
