package fault_test

import (
	"testing"

	"wardline/server/internal/database"
	"wardline/server/internal/httpapi"
	"wardline/server/test/harness"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

const (
	eventBatchSize = 250
	// maxEventBatchCount batches are several times what the socket buffers and the send queue hold.
	maxEventBatchCount = 400
)

func TestClientThatStopsReadingIsDisconnectedWhileOthersReceiveEverything(t *testing.T) {
	d := newDeployment(t)
	instance := d.startInstance()
	admin := instance.newClient().CreateAdmin()
	teamID := harness.Decode[httpapi.Team](admin.Get("/team")).ID
	admin.OpenSocket() // This socket is never read again.
	readingSocket := admin.OpenSocket()

	for batchCount := 0; instance.countOpenSockets() == 2; batchCount++ {
		require.Less(t, batchCount, maxEventBatchCount, "the unread socket is still open")
		for _, projectID := range d.sendProjectEvents(teamID) {
			require.Equal(t, projectID, readingSocket.ReceiveMessage("projectUpdated").ProjectID)
		}
	}

	project := admin.CreateProject(nil)
	assert.Equal(t, project.ID, readingSocket.ReceiveMessage("projectUpdated").ProjectID)
	assert.Equal(t, 1, instance.countOpenSockets())
}

func (d *deployment) sendProjectEvents(teamID uuid.UUID) []uuid.UUID {
	d.t.Helper()
	projectIDs := make([]uuid.UUID, eventBatchSize)
	require.NoError(d.t, d.db.Transaction(func(tx *gorm.DB) error {
		for index := range projectIDs {
			projectIDs[index] = uuid.New()
			event := database.Event{Kind: database.EventProjectUpdated, SubjectID: projectIDs[index], TeamID: teamID}
			if err := database.Notify(tx, event); err != nil {
				return err
			}
		}
		return nil
	}))
	return projectIDs
}
