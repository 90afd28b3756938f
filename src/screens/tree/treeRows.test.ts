import {
  buildArea,
  buildAsset,
  buildPoint,
  buildSite,
} from '../../../dev/builders';
import {buildSiteTree} from '../../domain/tree';
import {listTreeRows} from './treeRows';

const SITE = buildSite();
const AREA = buildArea(SITE);
const PUMP = buildAsset(SITE, {parentId: AREA.id, tagCode: 'P-101'});
const FAN = buildAsset(SITE, {name: 'Roof fan'});
const POINTS = [
  [buildPoint(PUMP), 2],
  [buildPoint(FAN, {name: 'Fan DE H'}), 8],
  [buildPoint(FAN, {name: 'Fan DE V'}), 1],
].map(([point, overall]) => ({
  point: {...point, deletedAt: null},
  latestReading: {overall},
}));

function listRowNames({nodes = [AREA, PUMP, FAN], overrides = {}, ...filter}) {
  const {roots} = buildSiteTree(
    nodes.map(node => ({deletedAt: null, ...node})),
    POINTS,
  );
  return listTreeRows(roots, {query: '', status: null, ...filter}, overrides)
    .map(row => (row.treeNode?.node ?? row.treePoint?.point)?.name)
    .filter(Boolean);
}

it('starts several roots collapsed', () => {
  expect(listRowNames({})).toEqual(['Pump house', 'Roof fan']);
});

it('starts a single root expanded', () => {
  expect(listRowNames({nodes: [AREA, PUMP]})).toEqual([
    'Pump house',
    'Cooling pump',
  ]);
});

it('collapses a single root on request', () => {
  expect(
    listRowNames({nodes: [AREA, PUMP], overrides: {[AREA.id]: false}}),
  ).toEqual(['Pump house']);
});

it('finds an asset by its tag code in any case', () => {
  expect(listRowNames({query: 'p-101'})).toEqual([
    'Pump house',
    'Cooling pump',
    'Motor DE H',
  ]);
});

it('lists only the points of the chosen status, under their assets', () => {
  expect(listRowNames({status: 'alarm'})).toEqual(['Roof fan', 'Fan DE H']);
});

it('hides the children of a deleted area from a search', () => {
  const deletedArea = {...AREA, deletedAt: AREA.createdAt};

  expect(listRowNames({nodes: [deletedArea, PUMP], query: 'pump'})).toEqual([]);
});
