"""A site's visible areas, assets, points and routes."""

from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.nodes.models import Node
from trunnion.nodes.schemas import NodeKind
from trunnion.points.models import Point
from trunnion.routes.models import Route
from trunnion.sites.models import Site

# The names of the areas from the root down.
AreaPath = tuple[str, ...]


@dataclass
class TreeAsset:
    node: Node
    area_path: AreaPath
    points: list[Point]


@dataclass
class SiteTree:
    """`areas` and `assets` are in tree order."""

    site: Site
    routes: list[Route]
    areas: list[tuple[AreaPath, Node]] = field(default_factory=list)
    assets: list[TreeAsset] = field(default_factory=list)


def format_area_path(area_path: AreaPath) -> str:
    return " › ".join(area_path)


async def load_site_tree(session: AsyncSession, site_id: UUID) -> SiteTree:
    """Descendants of a deleted node are unreachable from the root, which hides them."""
    nodes_by_parent: dict[UUID | None, list[Node]] = defaultdict(list)
    for node in await session.scalars(
        select(Node).filter_by(site_id=site_id, deleted_at=None).order_by(Node.name, Node.id)
    ):
        nodes_by_parent[node.parent_id].append(node)
    points_by_asset: dict[UUID, list[Point]] = defaultdict(list)
    for point in await session.scalars(
        select(Point)
        .filter_by(site_id=site_id, deleted_at=None)
        .order_by(Point.sort_index, Point.name)
    ):
        points_by_asset[point.asset_id].append(point)
    routes = await session.scalars(
        select(Route).filter_by(site_id=site_id, deleted_at=None).order_by(Route.name)
    )
    tree = SiteTree(await session.get_one(Site, site_id), list(routes))

    def add_children(parent_id: UUID | None, area_path: AreaPath) -> None:
        for node in nodes_by_parent[parent_id]:
            if node.kind == NodeKind.ASSET:
                tree.assets.append(TreeAsset(node, area_path, points_by_asset[node.id]))
            else:
                tree.areas.append(((*area_path, node.name), node))
                add_children(node.id, (*area_path, node.name))

    add_children(None, ())
    return tree
