from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol


class BoundedWebSocketProtocol(WebSocketsSansIOProtocol):
    """Disconnects a client that has stopped reading.

    Uvicorn queues a pong for every ping without a limit, and a normal close waits until that
    queue is sent, so such a client could hold any amount of memory.
    """

    def pause_writing(self) -> None:
        """The transport calls this when its write buffer exceeds the high-water mark."""
        self.transport.abort()
