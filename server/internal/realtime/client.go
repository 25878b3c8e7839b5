package realtime

import (
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	writeTimeout = 10 * time.Second
	closeTimeout = time.Second
	// A client whose queue exceeds maxQueuedMessageCount has stopped reading and is disconnected.
	maxQueuedMessageCount = 1024

	closeUnauthenticated = 4401
	closeTooManySockets  = 4429
)

// frame is one outgoing WebSocket message.
type frame struct {
	messageType int
	data        []byte
}

// client is one authenticated socket.
type client struct {
	connection *websocket.Conn
	userID     uuid.UUID
	sessionID  uuid.UUID

	// refreshMutex keeps an older read of the session from overwriting a newer one.
	refreshMutex sync.Mutex

	// The registry's mutex guards these fields.
	teamID           uuid.UUID
	isTeamSuspended  bool
	sessionExpiresAt time.Time
	hospitalIDs      []uuid.UUID

	queueMutex sync.Mutex
	queue      []frame
	isWriting  bool
	isClosed   bool
}

// send never blocks, so a slow client delays no other.
// A writer goroutine runs only while the queue has frames, which keeps an idle socket small.
func (c *client) send(message frame) {
	c.queueMutex.Lock()
	defer c.queueMutex.Unlock()
	if c.isClosed {
		return
	}
	if len(c.queue) >= maxQueuedMessageCount {
		c.closeLocked(websocket.CloseTryAgainLater)
		return
	}
	c.queue = append(c.queue, message)
	if !c.isWriting {
		c.isWriting = true
		go c.writeQueue()
	}
}

func (c *client) writeQueue() {
	for frames := c.takeQueue(); len(frames) > 0; frames = c.takeQueue() {
		_ = c.connection.SetWriteDeadline(time.Now().Add(writeTimeout)) // gorilla's setter cannot fail.
		for _, message := range frames {
			if c.connection.WriteMessage(message.messageType, message.data) != nil {
				c.close(websocket.CloseTryAgainLater)
				return
			}
		}
	}
}

func (c *client) takeQueue() []frame {
	c.queueMutex.Lock()
	defer c.queueMutex.Unlock()
	frames := c.queue
	c.queue = nil
	c.isWriting = len(frames) > 0
	return frames
}

// close never blocks. The read loop then fails and unregisters the client.
func (c *client) close(closeCode int) {
	c.queueMutex.Lock()
	defer c.queueMutex.Unlock()
	c.closeLocked(closeCode)
}

func (c *client) closeLocked(closeCode int) {
	if !c.isClosed {
		c.isClosed, c.queue = true, nil
		go closeConnection(c.connection, closeCode)
	}
}

// closeConnection ignores errors, because the peer may already be gone.
func closeConnection(connection *websocket.Conn, closeCode int) {
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(closeTimeout))
	_ = connection.Close()
}
