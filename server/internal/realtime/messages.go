package realtime

import (
	"encoding/json"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

type clientMessage struct {
	Type        string      `json:"type"`
	Token       string      `json:"token"`
	HospitalIDs []uuid.UUID `json:"hospitalIds"`
}

type serverMessage struct {
	Type       string    `json:"type"`
	Alert      any       `json:"alert,omitempty"`
	HospitalID uuid.UUID `json:"hospitalId,omitzero"`
	ProjectID  uuid.UUID `json:"projectId,omitzero"`
}

var (
	readyFrame       = encodeFrame(serverMessage{Type: "ready"})
	teamUpdatedFrame = encodeFrame(serverMessage{Type: "teamUpdated"})
	// JavaScript cannot observe pings, so the app watches heartbeats; the server watches the replies to pings.
	heartbeatFrame = encodeFrame(serverMessage{Type: "heartbeat"})
	pingFrame      = frame{messageType: websocket.PingMessage}
)

func encodeFrame(message serverMessage) frame {
	data, _ := json.Marshal(message) // A message holds only strings, ids, booleans and server times.
	return frame{messageType: websocket.TextMessage, data: data}
}
