export interface TextSocket {
  send: (text: string) => void;
  close: () => void;
}

export interface TextSocketListener {
  onOpen: () => void;
  onText: (text: string) => void;
  /** Also called when the connection attempt fails, but not after `close`. */
  onClose: () => void;
}

export type OpenSocket = (listener: TextSocketListener) => TextSocket;

/** Returns a function that opens the WebSocket of the server at `apiUrl`. */
export function createSocketOpener(apiUrl: string): OpenSocket {
  const socketUrl = apiUrl.replace(/^http/, 'ws').replace(/\/?$/, '/ws');
  return ({ onOpen, onText, onClose }) => {
    const socket = new WebSocket(socketUrl);
    socket.onopen = () => onOpen();
    socket.onmessage = ({ data }) => onText(String(data));
    socket.onclose = () => onClose();
    return {
      send: (text) => socket.send(text),
      close: () => {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      },
    };
  };
}
