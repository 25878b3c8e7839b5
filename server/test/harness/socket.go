package harness

import (
	"errors"
	"strings"
	"testing"
	"time"

	"wardline/server/internal/httpapi"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

type SocketMessage struct {
	Type       string        `json:"type"`
	Alert      httpapi.Alert `json:"alert"`
	HospitalID uuid.UUID     `json:"hospitalId"`
	ProjectID  uuid.UUID     `json:"projectId"`
}

type Socket struct {
	Connection *websocket.Conn

	t *testing.T
}

// DialSocket connects without authenticating.
func (c Client) DialSocket() *Socket {
	c.T.Helper()
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(c.BaseURL, "http")+"/ws", nil)
	require.NoError(c.T, err)
	require.NoError(c.T, response.Body.Close())
	c.T.Cleanup(func() { _ = connection.Close() })
	return &Socket{t: c.T, Connection: connection}
}

// OpenSocket connects, authenticates and waits for "ready".
func (c Client) OpenSocket() *Socket {
	c.T.Helper()
	socket := c.DialSocket()
	socket.SendMessage(JSON{"type": "auth", "token": c.Token})
	socket.ReceiveMessage("ready")
	return socket
}

func (s *Socket) SendMessage(message JSON) {
	s.t.Helper()
	require.NoError(s.t, s.Connection.WriteJSON(message))
}

// ReceiveMessage returns the next message of the given type and discards those before it.
func (s *Socket) ReceiveMessage(messageType string) SocketMessage {
	s.t.Helper()
	messages := s.ReceiveUntil(messageType)
	return messages[len(messages)-1]
}

// ReceiveUntil returns every message up to and including the next one of the given type.
// Events arrive in commit order, so a later event proves that an earlier write sent none.
func (s *Socket) ReceiveUntil(messageType string) []SocketMessage {
	s.t.Helper()
	require.NoError(s.t, s.Connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	var messages []SocketMessage
	for {
		var message SocketMessage
		require.NoError(s.t, s.Connection.ReadJSON(&message), "waiting for a %q message", messageType)
		messages = append(messages, message)
		if message.Type == messageType {
			return messages
		}
	}
}

// ReceiveCloseCode discards messages until the server closes the socket.
func (s *Socket) ReceiveCloseCode() int {
	s.t.Helper()
	require.NoError(s.t, s.Connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	for {
		_, _, err := s.Connection.ReadMessage()
		if closeError, isClosed := errors.AsType[*websocket.CloseError](err); isClosed {
			return closeError.Code
		}
		require.NoError(s.t, err)
	}
}
