"""Runs the real API on a temporary database, for the app's and the browser's tests.

A second port accepts `POST /<name>`, which calls the function `<name>(session, values)` of a
module in `dev/testing/commands`. Both addresses are printed as the first line of standard output.
The process ends, and drops its database, when standard input closes.
"""

import asyncio
import inspect
import json
import os
import pkgutil
import socket
import sys
import traceback
from collections.abc import Awaitable, Callable
from contextlib import redirect_stdout
from importlib import import_module
from typing import Any

import uvicorn
from fastapi import FastAPI, Request, Response
from fastapi.encoders import jsonable_encoder
from fastapi.responses import JSONResponse, PlainTextResponse

from dev.databases import use_temporary_storage
from dev.testing import commands
from dev.testing.smtp_server import use_smtp_server
from tilia.app import create_app
from tilia.core.database import open_transaction, run_with_database

Command = Callable[..., Awaitable[Any]]


def find_commands() -> dict[str, Command]:
    modules = [
        import_module(f"{commands.__name__}.{module.name}")
        for module in pkgutil.iter_modules(commands.__path__)
    ]
    return {
        name: function
        for module in modules
        for name, function in inspect.getmembers(module, inspect.iscoroutinefunction)
        if function.__module__ == module.__name__
    }


def create_command_app() -> FastAPI:
    commands_by_name = find_commands()
    app = FastAPI()

    @app.post("/{name}")
    async def run_command(name: str, request: Request) -> Response:
        try:
            async with open_transaction() as session:
                result = await commands_by_name[name](session, await request.json())
        except Exception:
            return PlainTextResponse(traceback.format_exc(), status_code=500)
        return JSONResponse(jsonable_encoder(result))

    return app


async def serve_until_stdin_closes(apps_by_socket: dict[socket.socket, FastAPI]) -> None:
    servers = {
        listening_socket: uvicorn.Server(
            uvicorn.Config(app, log_level="error", timeout_graceful_shutdown=1)
        )
        for listening_socket, app in apps_by_socket.items()
    }
    async with asyncio.TaskGroup() as task_group:
        for listening_socket, server in servers.items():
            task_group.create_task(server.serve([listening_socket]))
        await asyncio.to_thread(sys.stdin.read)
        for server in servers.values():
            server.should_exit = True


def format_socket_url(listening_socket: socket.socket) -> str:
    return f"http://127.0.0.1:{listening_socket.getsockname()[1]}"


def main() -> None:
    api_socket, command_socket = (socket.create_server(("127.0.0.1", 0)) for _ in range(2))
    urls = {
        "apiUrl": format_socket_url(api_socket),
        "commandUrl": format_socket_url(command_socket),
    }
    os.environ.update(PUBLIC_BASE_URL=urls["apiUrl"], CORS_ORIGINS='["*"]')
    with use_temporary_storage(), use_smtp_server():
        apps_by_socket = {api_socket: create_app(), command_socket: create_command_app()}
        print(json.dumps(urls), flush=True)
        with redirect_stdout(sys.stderr):
            run_with_database(serve_until_stdin_closes(apps_by_socket))


main()
