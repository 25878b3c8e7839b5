package api_test

import (
	"strings"
	"testing"

	"wardline/server/test/fixture"
	"wardline/server/test/harness"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// subscribeSocket returns once the subscription is in effect. The server answers a ping only after the
// messages before it, and the pong triggers a project event that ends the read.
func subscribeSocket(user harness.User, socket *harness.Socket, hospitalIDs ...uuid.UUID) {
	user.T.Helper()
	socket.Connection.SetPongHandler(func(string) error {
		user.CreateProject(nil)
		return nil
	})
	socket.SendMessage(JSON{"type": "subscribe", "hospitalIds": hospitalIDs})
	require.NoError(user.T, socket.Connection.WriteMessage(websocket.PingMessage, nil))
	socket.ReceiveMessage("projectUpdated")
}

// drainSocket returns the types of the messages that earlier writes caused. A new project's event marks their end.
func drainSocket(user harness.User, socket *harness.Socket) (messageTypes []string) {
	user.T.Helper()
	markerID := user.CreateProject(nil).ID
	for {
		for _, message := range socket.ReceiveUntil("projectUpdated") {
			if message.ProjectID == markerID {
				return messageTypes
			}
			messageTypes = append(messageTypes, message.Type)
		}
	}
}

// openDrainedSocket returns a socket that will receive no event of an earlier write.
func openDrainedSocket(user harness.User) *harness.Socket {
	user.T.Helper()
	socket := user.OpenSocket()
	drainSocket(user, socket)
	return socket
}

func generateSubscriptionIDs(idCount int) []uuid.UUID {
	ids := make([]uuid.UUID, idCount)
	for index := range ids {
		ids[index] = uuid.New()
	}
	return ids
}

func TestSocketReceivesUpdatesOfUpTo200Hospitals(t *testing.T) {
	scenario := newAlertScenario(t)
	viewer := scenario.server.CreateAdmin()
	socket := openDrainedSocket(viewer)
	subscribeSocket(viewer, socket, append(generateSubscriptionIDs(199), scenario.hospital.ID)...)

	scenario.publishOpenBeds(0)

	assert.Equal(t, scenario.hospital.ID, socket.ReceiveMessage("hospitalUpdated").HospitalID)
}

func TestSocketReceivesOneUpdateForRepeatedHospitalID(t *testing.T) {
	scenario := newAlertScenario(t)
	viewer := scenario.server.CreateAdmin()
	socket := openDrainedSocket(viewer)
	subscribeSocket(viewer, socket, scenario.hospital.ID, uuid.New(), scenario.hospital.ID)

	scenario.publishOpenBeds(0)

	assert.Equal(t, []string{"hospitalUpdated"}, drainSocket(viewer, socket))
}

func TestSocketSubscriptionReplacesThePreviousOne(t *testing.T) {
	scenario := newAlertScenario(t)
	viewer := scenario.server.CreateAdmin()
	socket := openDrainedSocket(viewer)
	subscribeSocket(viewer, socket, scenario.hospital.ID)
	subscribeSocket(viewer, socket, scenario.server.SeedHospital(fixture.Hospital{}).ID)

	scenario.publishOpenBeds(0)

	assert.Empty(t, drainSocket(viewer, socket))
}

func TestSocketOfSuspendedTeamReceivesNoHospitalUpdate(t *testing.T) {
	scenario := newAlertScenario(t)
	viewer := scenario.server.CreateAdmin()
	teams, teamID := scenario.server.App.Services.Teams, getOwnTeam(viewer).ID
	socket := openDrainedSocket(viewer)
	subscribeSocket(viewer, socket, scenario.hospital.ID)
	require.NoError(t, teams.Suspend(t.Context(), teamID))
	socket.ReceiveMessage("teamUpdated")

	scenario.publishOpenBeds(0)

	// A suspended team cannot create a project, so a repeated suspension sends the end marker.
	require.NoError(t, teams.Suspend(t.Context(), teamID))
	assert.Equal(t, []harness.SocketMessage{{Type: "teamUpdated"}}, socket.ReceiveUntil("teamUpdated"))
}

func TestSocketClosesOnInvalidMessage(t *testing.T) {
	cases := map[string]struct {
		message      JSON
		expectedCode int
	}{
		"201 hospitals": {JSON{"type": "subscribe", "hospitalIds": generateSubscriptionIDs(201)}, websocket.ClosePolicyViolation},
		"malformed id":  {JSON{"type": "subscribe", "hospitalIds": []string{"lakeview"}}, websocket.ClosePolicyViolation},
		"over 16 KiB":   {JSON{"type": strings.Repeat("x", 16<<10)}, websocket.CloseMessageTooBig},
	}
	t.Parallel()
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			socket := harness.NewServer(t).CreateAdmin().OpenSocket()

			socket.SendMessage(testCase.message)

			assert.Equal(t, testCase.expectedCode, socket.ReceiveCloseCode())
		})
	}
}

func TestSocketReceivesProjectUpdateOfItsTeam(t *testing.T) {
	admin := harness.NewServer(t).CreateAdmin()
	project := admin.CreateProject(nil)
	socket := openDrainedSocket(admin.AddMember())

	admin.Patch("/projects/"+project.ID.String(), JSON{"urgency": "routine"}).RequireSuccess()

	assert.Equal(t, project.ID, socket.ReceiveMessage("projectUpdated").ProjectID)
}

func TestSocketReceivesTeamUpdateWhenMemberJoins(t *testing.T) {
	admin := harness.NewServer(t).CreateAdmin()
	socket := openDrainedSocket(admin)

	admin.AddMember()

	assert.Equal(t, []string{"teamUpdated"}, drainSocket(admin, socket))
}

func TestSocketReceivesNoEventOfAnotherTeam(t *testing.T) {
	scenario := newAlertScenario(t)
	outsider := scenario.server.CreateAdmin()
	socket := openDrainedSocket(outsider)

	scenario.coordinator.CreateProject(nil)
	scenario.coordinator.AddMember()
	scenario.publishOpenBeds(0)

	assert.Empty(t, drainSocket(outsider, socket))
}

func TestSocketOpenedBeforeJoiningReceivesTeamEvents(t *testing.T) {
	user := harness.NewServer(t).NewClient().RegisterUser("New Member")
	socket := user.OpenSocket()
	user.Post("/teams/join", JSON{"teamName": "Night Shift"}).RequireSuccess()

	project := user.CreateProject(nil)

	assert.Equal(t, project.ID, socket.ReceiveMessage("projectUpdated").ProjectID)
}

func TestSocketReceivesHeartbeat(t *testing.T) {
	server := harness.NewServer(t)
	user := server.CreateAdmin()
	socket := openDrainedSocket(user)

	server.App.Hub.SendHeartbeats(t.Context())

	assert.Contains(t, drainSocket(user, socket), "heartbeat")
}
