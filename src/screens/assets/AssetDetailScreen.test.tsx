import {screen} from '@testing-library/react-native';
import {
  buildAction,
  buildAsset,
  buildPointReading,
} from '../../../dev/builders';
import {createPlant} from '../../../test/plant';
import {renderScreen} from '../../../test/renderScreen';
import {AssetDetailScreen} from './AssetDetailScreen';

const FINDING = {
  id: 'finding',
  fault: 'imbalance',
  stage: null,
  component: null,
  confidence: 0.9,
  code: 'imbalance',
  parameters: {},
  peaks: [],
  text: 'Imbalance',
  dismissedAt: null,
};

function openAsset({server, asset}) {
  return renderScreen(server, AssetDetailScreen, {assetId: asset.id});
}

it("lists the findings of a point's latest reading", async () => {
  const plant = createPlant();
  plant.server.insertRecord(
    'reading',
    buildPointReading(plant.point, {findings: [FINDING]}),
  );

  await openAsset(plant);

  expect(
    await screen.findByLabelText(/^Imbalance, Motor DE H/),
  ).toBeOnTheScreen();
});

it("lists only the asset's own open actions", async () => {
  const plant = createPlant();
  const {server, site, asset} = plant;
  const otherAsset = server.insertRecord('node', buildAsset(site));
  server.insertRecord('action', buildAction(asset, {title: 'Align'}));
  server.insertRecord('action', buildAction(otherAsset, {title: 'Balance'}));

  await openAsset(plant);

  expect(await screen.findByText('Align')).toBeOnTheScreen();
  expect(screen.queryByText('Balance')).toBeNull();
});

it('says that a deleted asset is gone', async () => {
  const plant = createPlant();
  plant.server.updateRecord(plant.asset.id, {deletedAt: plant.asset.createdAt});

  await openAsset(plant);

  expect(
    await screen.findByText('This asset is no longer here'),
  ).toBeOnTheScreen();
});
