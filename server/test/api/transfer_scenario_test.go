package api_test

import (
	"fmt"
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"wardline/server/internal/httpapi"
	"wardline/server/test/harness"
)

// transferScenario adds the requests about hospitals, projects and notes to alertScenario.
type transferScenario struct {
	alertScenario
	hospitalPath string
	projectPath  string
}

func newTransferScenario(t *testing.T) transferScenario {
	t.Helper()
	base := newAlertScenario(t)
	return transferScenario{base, "/hospitals/" + base.hospital.ID.String(), "/projects/" + base.project.ID.String()}
}

func buildUnitUpdate(bedType string, totalBeds, openBeds int) JSON {
	return JSON{"units": []JSON{{"bedType": bedType, "totalBeds": totalBeds, "openBeds": openBeds}}}
}

func (s transferScenario) publishDiversion(diversion string) httpapi.Hospital {
	return s.manager.PublishStatus(s.hospital.ID, JSON{"diversion": diversion, "diversionReason": "CT scanner down"})
}

func (s transferScenario) getHospital() httpapi.Hospital {
	return harness.Decode[httpapi.Hospital](s.coordinator.Get(s.hospitalPath + "?bedType=icu"))
}

func (s transferScenario) getDemand() httpapi.Demand {
	return harness.Decode[httpapi.Demand](s.manager.Get(s.hospitalPath + "/demand?bedType=icu"))
}

func (s transferScenario) getProject() httpapi.Project {
	return harness.Decode[httpapi.Project](s.coordinator.Get(s.projectPath))
}

func (s transferScenario) updateProject(patch JSON) httpapi.Project {
	return harness.Decode[httpapi.Project](s.coordinator.Patch(s.projectPath, patch))
}

// logOutcome writes the coordinator's team note about the hospital, unless overridden.
func (s transferScenario) logOutcome(outcome string, overrides JSON) httpapi.Note {
	body := JSON{"text": "Called the transfer center", "visibility": "team", "hospitalId": s.hospital.ID, "outcome": outcome}
	maps.Copy(body, overrides)
	return s.coordinator.CreateNote(s.project.ID, body)
}

func formatNotePath(note httpapi.Note) string {
	return fmt.Sprintf("/projects/%s/notes/%s", note.ProjectID, note.ID)
}

func (s transferScenario) updateNote(note httpapi.Note, patch JSON) httpapi.Note {
	return harness.Decode[httpapi.Note](s.coordinator.Patch(formatNotePath(note), patch))
}

func (s transferScenario) deleteNote(note httpapi.Note) {
	s.coordinator.Delete(formatNotePath(note)).RequireSuccess()
}

func (s transferScenario) listNotes(reader harness.User) []httpapi.Note {
	return harness.Decode[httpapi.NoteList](reader.Get(s.projectPath + "/notes")).Items
}

func (s transferScenario) enablePush(user harness.User, pushScope string) {
	user.Put("/me/push-token", JSON{"pushToken": "device-" + user.ID.String()}).RequireSuccess()
	user.Patch("/me", JSON{"pushScope": pushScope}).RequireSuccess()
}

func (s transferScenario) listPushRecipients() []uuid.UUID {
	s.server.WaitForOutbox()
	var userIDs []uuid.UUID
	for _, delivery := range s.server.Gateway.ListDeliveries() {
		userIDs = append(userIDs, delivery.UserID)
	}
	return userIDs
}

// listEventTypes drains a team member's socket, using the event of a new project as the end marker.
func (s transferScenario) listEventTypes(socket *harness.Socket) []string {
	markerID := s.coordinator.CreateProject(nil).ID
	var eventTypes []string
	for {
		for _, message := range socket.ReceiveUntil("projectUpdated") {
			if message.ProjectID == markerID {
				return eventTypes
			}
			if message.Type != "heartbeat" {
				eventTypes = append(eventTypes, message.Type)
			}
		}
	}
}

// subscribeToHospital returns a drained socket. A subscription has no acknowledgement, so it publishes until an event arrives.
func (s transferScenario) subscribeToHospital(member harness.User) *harness.Socket {
	socket := member.OpenSocket()
	s.listEventTypes(socket)
	socket.SendMessage(JSON{"type": "subscribe", "hospitalIds": []uuid.UUID{s.hospital.ID}})
	harness.WaitUntil(member.T, "the subscription is active", func() bool {
		s.publishOpenBeds(3)
		return len(s.listEventTypes(socket)) > 0
	})
	return socket
}

// countStatuses sends requestCount requests concurrently and counts the responses by HTTP status.
func (s transferScenario) countStatuses(requestCount int, send func(index int) (harness.Response, error)) map[int]int {
	responses := make([]harness.Response, requestCount)
	var requests errgroup.Group
	for index := range responses {
		requests.Go(func() (err error) {
			responses[index], err = send(index)
			return err
		})
	}
	require.NoError(s.coordinator.T, requests.Wait())
	countByStatus := map[int]int{}
	for _, response := range responses {
		countByStatus[response.Status]++
	}
	return countByStatus
}
