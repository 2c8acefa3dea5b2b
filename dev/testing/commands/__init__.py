from typing import Any

# A command's arguments: the JSON object that the test sent, with the API's field names.
CommandValues = dict[str, Any]
