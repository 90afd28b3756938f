"""Finds the stored record that a file's values name."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable
from typing import TypeVar

from trunnion.register.parser import Register, get_location_key, get_value_key
from trunnion.register.problems import RegisterError
from trunnion.register.record_values import get_asset_values
from trunnion.register.rows import Values
from trunnion.register.schemas import ProblemCode
from trunnion.register.schemas import RegisterColumn as Column
from trunnion.sites.tree import SiteTree, TreeAsset

ItemT = TypeVar("ItemT")


def group_by(
    items: Iterable[ItemT], get_key: Callable[[ItemT], Hashable]
) -> defaultdict[Hashable, list[ItemT]]:
    groups = defaultdict(list)
    for item in items:
        groups[get_key(item)].append(item)
    return groups


def get_only_match(matches: list[ItemT], column: Column, value: str) -> ItemT | None:
    if len(matches) > 1:
        raise RegisterError(ProblemCode.AMBIGUOUS_RECORD, column, value=value)
    return matches[0] if matches else None


class AssetIndex:
    def __init__(self, tree: SiteTree, register: Register) -> None:
        self.assets_by_tag = group_by(tree.assets, lambda asset: get_value_key(asset.node.tag_code))
        # An asset that the file names by its tag code cannot also match another row by name.
        file_tag_keys = {
            get_value_key(asset.values.get(Column.TAG_CODE)) for asset in register.assets
        } - {None}
        self.assets_by_location = group_by(
            (
                asset
                for asset in tree.assets
                if get_value_key(asset.node.tag_code) not in file_tag_keys
            ),
            lambda asset: get_location_key(get_asset_values(asset)),
        )

    def find_asset(self, values: Values) -> TreeAsset | None:
        """Match by tag code, else by area and name. Different tag codes never match."""
        matches = self.assets_by_location[get_location_key(values)]
        if tag_code := values.get(Column.TAG_CODE):
            if tagged_assets := self.assets_by_tag[get_value_key(tag_code)]:
                return get_only_match(tagged_assets, Column.TAG_CODE, tag_code)
            matches = [asset for asset in matches if asset.node.tag_code is None]
        asset = get_only_match(matches, Column.ASSET, values[Column.ASSET])
        if asset is not None:
            self.assets_by_location[get_location_key(values)].remove(asset)
        return asset
