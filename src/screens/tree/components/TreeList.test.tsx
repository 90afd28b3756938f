import {NavigationContainer} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import cloneDeep from 'lodash/cloneDeep';
import {buildAsset, buildPoint, buildSite} from '../../../../dev/builders';
import {buildSiteTree} from '../../../domain/tree';
import {SessionContext, UserContext} from '../../../hooks/useSession';
import '../../../i18n';
import {NodeRow} from './NodeRow';
import {TreeList} from './TreeList';
import {TreePointRow} from './TreePointRow';

jest.mock('./NodeRow', () => ({NodeRow: jest.fn(() => null)}));
jest.mock('./TreePointRow', () => ({TreePointRow: jest.fn(() => null)}));

const SESSION = {};
const USER = {role: 'technician'};
const FILTER = {query: '', status: null};
const ASSET = {...buildAsset(buildSite()), deletedAt: null};
const POINTS = ['Motor DE H', 'Motor DE V'].map(name => ({
  ...buildPoint(ASSET, {name, warn: 4.5, alarm: 7.1}),
  deletedAt: null,
}));

/** The first point's latest reading has the value `overall`, and the second point's has 1. */
function buildList(overall) {
  const points = POINTS.map((point, index) => ({
    point,
    latestReading: {
      overall: index === 0 ? overall : 1,
      fields: {},
      findings: [],
    },
  }));
  const tree = cloneDeep(buildSiteTree([ASSET], points));
  return (
    <SessionContext value={SESSION}>
      <UserContext value={USER}>
        <NavigationContainer>
          <TreeList siteName="Northgate Mill" tree={tree} filter={FILTER} />
        </NavigationContainer>
      </UserContext>
    </SessionContext>
  );
}

beforeEach(async () => {
  render(buildList(1));
  await screen.findByText('Asset details');
  jest.clearAllMocks();
});

it('renders only the point whose reading changed', () => {
  screen.rerender(buildList(2));

  expect(
    TreePointRow.mock.calls.map(([{treePoint}]) => treePoint.point.name),
  ).toEqual(['Motor DE H']);
});

it('does not render an asset whose status is unchanged', () => {
  screen.rerender(buildList(2));

  expect(NodeRow).not.toHaveBeenCalled();
});

it('renders an asset whose status changed', () => {
  screen.rerender(buildList(8));

  expect(NodeRow.mock.lastCall[0].treeNode.status).toBe('alarm');
});
