from apiflask import APIBlueprint

blueprint = APIBlueprint("memos", __name__)
