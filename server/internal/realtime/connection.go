package realtime

import (
	"context"
	"encoding/json"
	"net"
	"net/http"
	"sync"
	"time"

	"wardline/server/internal/model"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"
)

const (
	authTimeout          = 5 * time.Second
	pongTimeout          = 2*heartbeatInterval + 10*time.Second
	maxSubscriptionCount = 200
	maxMessageBytes      = 16 << 10
	maxMessagesPerSecond = 10
	maxMessageBurst      = 50
	// sendBufferBytes limits the kernel memory of a client that stops reading, which would otherwise grow to megabytes.
	sendBufferBytes = 64 << 10
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: authTimeout,
	ReadBufferSize:   256,
	WriteBufferPool:  &sync.Pool{},
	// A socket authenticates with a token and never with a cookie, so its origin grants nothing.
	CheckOrigin: func(*http.Request) bool { return true },
}

// ServeHTTP upgrades and authenticates a socket. It then returns, which frees the HTTP server's buffers.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	if tcpConnection, isTCP := connection.NetConn().(*net.TCPConn); isTCP {
		_ = tcpConnection.SetWriteBuffer(sendBufferBytes) // The default size works too.
	}
	// The wait for the first message can use up the request's timeout, so each query has only its own.
	ctx := context.WithoutCancel(request.Context())
	actor, err := h.authenticate(ctx, connection)
	if err != nil {
		closeConnection(connection, getCloseCode(err))
		return
	}
	target := &client{
		connection:       connection,
		userID:           actor.UserID,
		sessionID:        actor.SessionID,
		teamID:           model.GetOrDefault(actor.TeamID, uuid.Nil),
		isTeamSuspended:  actor.IsTeamSuspended,
		sessionExpiresAt: actor.SessionExpiresAt,
	}
	if !h.registry.add(target) {
		closeConnection(connection, websocket.CloseTryAgainLater)
		return
	}
	go h.readMessages(target)
	// A revocation between authentication and registration found no client to close.
	h.refreshAccess(ctx, target)
}

func (h *Hub) authenticate(ctx context.Context, connection *websocket.Conn) (model.Actor, error) {
	connection.SetReadLimit(maxMessageBytes)
	if err := connection.SetReadDeadline(time.Now().Add(authTimeout)); err != nil {
		return model.Actor{}, err
	}
	_, data, err := connection.ReadMessage()
	if err != nil {
		return model.Actor{}, err // A timeout says nothing about the session.
	}
	var message clientMessage
	if json.Unmarshal(data, &message) != nil || message.Type != "auth" {
		return model.Actor{}, model.NewError(model.CodeUnauthenticated, "the first message must have type \"auth\"")
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	return h.Sessions.Authenticate(ctx, message.Token)
}

// getCloseCode reserves 4401, on which the app signs out, for a session that has really ended.
func getCloseCode(err error) int {
	if model.HasCode(err, model.CodeUnauthenticated) {
		return closeUnauthenticated
	}
	return websocket.CloseTryAgainLater
}

// refreshAccess reloads the client's session, and closes the socket unless the session is still valid.
func (h *Hub) refreshAccess(ctx context.Context, target *client) {
	target.refreshMutex.Lock()
	defer target.refreshMutex.Unlock()
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	actor, err := h.Sessions.LoadActor(ctx, target.sessionID)
	if err != nil {
		target.close(getCloseCode(err))
		return
	}
	h.registry.setAccess(target, actor)
}

func (h *Hub) readMessages(target *client) {
	defer h.registry.remove(target)
	defer target.close(websocket.ClosePolicyViolation)

	extendDeadline := func(string) error { return target.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	target.connection.SetPongHandler(extendDeadline)
	limiter := rate.NewLimiter(maxMessagesPerSecond, maxMessageBurst)
	for extendDeadline("") == nil {
		var message clientMessage
		if target.connection.ReadJSON(&message) != nil || !limiter.Allow() || len(message.HospitalIDs) > maxSubscriptionCount {
			return
		}
		if message.Type == "subscribe" {
			h.registry.setHospitals(target, message.HospitalIDs)
		}
	}
}
