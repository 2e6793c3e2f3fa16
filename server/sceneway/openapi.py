"""Print the OpenAPI document: `python -m sceneway.openapi`."""

import json

from sceneway.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().spec, indent=2, sort_keys=True))
