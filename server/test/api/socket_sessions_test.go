package api_test

import (
	"testing"
	"time"

	"wardline/server/test/harness"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSocketAnswersAuthWithReady(t *testing.T) {
	user := harness.NewServer(t).CreateAdmin()
	socket := user.DialSocket()

	socket.SendMessage(JSON{"type": "auth", "token": user.Token})

	assert.Len(t, socket.ReceiveUntil("ready"), 1)
}

func TestSocketClosesWith4401OnInvalidFirstMessage(t *testing.T) {
	t.Parallel()
	for name, message := range map[string]string{
		"invalid token": `{"type": "auth", "token": "invalid"}`,
		"no token":      `{"type": "auth"}`,
		"subscribe":     `{"type": "subscribe", "hospitalIds": []}`,
		"not JSON":      "hello",
	} {
		t.Run(name, func(t *testing.T) {
			socket := harness.NewServer(t).NewClient().DialSocket()

			require.NoError(t, socket.Connection.WriteMessage(websocket.TextMessage, []byte(message)))

			assert.Equal(t, 4401, socket.ReceiveCloseCode())
		})
	}
}

// The app signs out on 4401, which a stalled network must not cause.
func TestSocketClosesWith1013OnAuthTimeout(t *testing.T) {
	socket := harness.NewServer(t).NewClient().DialSocket()

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReceiveCloseCode())
}

func TestSocketOnAnotherInstanceClosesWith4401AfterSignOut(t *testing.T) {
	server := harness.NewServer(t)
	user := server.CreateAdmin()
	socket := user.OpenSocket()
	user.BaseURL = server.AddInstance().URL

	user.Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, 4401, socket.ReceiveCloseCode())
}

func TestSocketRefusesTokenOfEndedSession(t *testing.T) {
	user := harness.NewServer(t).CreateAdmin()
	user.Post("/auth/logout", nil).RequireSuccess()
	socket := user.DialSocket()

	socket.SendMessage(JSON{"type": "auth", "token": user.Token})

	assert.Equal(t, 4401, socket.ReceiveCloseCode())
}

func TestSocketStaysOpenWhenAnotherSessionEnds(t *testing.T) {
	user := harness.NewServer(t).CreateAdmin()
	socket := user.OpenSocket()

	user.SignIn().Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, user.CreateProject(nil).ID, socket.ReceiveMessage("projectUpdated").ProjectID)
}

func TestSocketClosesWith4401WhenSessionExpires(t *testing.T) {
	server := harness.NewServer(t)
	socket := server.CreateAdmin().OpenSocket()
	server.Clock.Advance(15 * 24 * time.Hour)

	server.App.Hub.SendHeartbeats(t.Context())

	assert.Equal(t, 4401, socket.ReceiveCloseCode())
}

func TestSocketStaysOpenWhenRequestsExtendItsSession(t *testing.T) {
	server := harness.NewServer(t)
	user := server.CreateAdmin()
	socket := user.OpenSocket()
	server.Clock.Advance(10 * 24 * time.Hour)
	user.Get("/me").RequireSuccess()
	server.Clock.Advance(10 * 24 * time.Hour)

	server.App.Hub.SendHeartbeats(t.Context())

	assert.Equal(t, user.CreateProject(nil).ID, socket.ReceiveMessage("projectUpdated").ProjectID)
}

func TestSocketBeyond20PerUserClosesTheOldest(t *testing.T) {
	server := harness.NewServer(t)
	user := server.CreateAdmin()
	oldestSocket := user.OpenSocket()

	for range 20 {
		user.OpenSocket()
	}

	assert.Equal(t, 4429, oldestSocket.ReceiveCloseCode())
	assert.Equal(t, 20, server.App.Hub.CountSockets())
}
