"""A TCP relay on loopback, with which a test cuts the connections of one process."""

import asyncio
import socket
import struct

from tests.support.processes import HOST, find_free_port

# Closing a socket with this SO_LINGER value sends RST instead of FIN.
NO_LINGER = struct.pack("ii", 1, 0)


class TcpRelay:
    def __init__(self, target_host, target_port):
        self.port = find_free_port()
        self.is_dropping_data = False
        self._target = (target_host, target_port)
        self._client_writers = []

    async def __aenter__(self):
        self._server = await asyncio.start_server(self._relay_connection, HOST, self.port)
        return self

    async def __aexit__(self, *exc_info):
        self._server.close()
        self.reset_connections()

    def reset_connections(self):
        for writer in self._client_writers:
            if not writer.is_closing():
                client_socket = writer.get_extra_info("socket")
                client_socket.setsockopt(socket.SOL_SOCKET, socket.SO_LINGER, NO_LINGER)
                writer.transport.abort()

    async def _relay_connection(self, client_reader, client_writer):
        self._client_writers.append(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        await asyncio.gather(
            self._copy_stream(client_reader, target_writer),
            self._copy_stream(target_reader, client_writer),
            return_exceptions=True,
        )

    async def _copy_stream(self, reader, writer):
        try:
            while chunk := await reader.read(65536):
                if not self.is_dropping_data:
                    writer.write(chunk)
        finally:
            writer.close()
