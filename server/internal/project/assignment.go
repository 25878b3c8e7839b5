package project

import (
	"context"

	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/outbox"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// lockAssignee keeps the assignee from being removed before the transaction commits.
// It precedes the project's lock, because a removal locks the member first and the member's projects second.
func lockAssignee(tx *gorm.DB, actor model.Actor, assigneeID *uuid.UUID) error {
	if assigneeID == nil {
		return nil
	}
	return tx.Exec("SELECT FROM users WHERE id = ? AND team_id = ? FOR SHARE", assigneeID, actor.TeamID).Error
}

func setAssignee(tx *gorm.DB, actor model.Actor, project *model.Project, assigneeID *uuid.UUID) error {
	isNewAssignee := assigneeID != nil && !model.HaveEqualValues(project.AssigneeID, assigneeID)
	project.AssigneeID = assigneeID
	if !isNewAssignee {
		return nil
	}
	memberQuery := tx.Where("id = ? AND team_id = ?", assigneeID, project.TeamID)
	assignee, err := database.FindOne[model.User](memberQuery,
		model.NewFieldError("assigneeId", "(%s) is not a member of the team", assigneeID))
	if err != nil || assignee.ID == actor.UserID {
		return err
	}
	return outbox.AddForUsers(tx, outbox.AssignmentPush, project.ID, tx.Where("id = ?", assignee.ID))
}

// SendAssignmentPush tells the recipient about the project, unless it has been reassigned since.
func (s *Service) SendAssignmentPush(ctx context.Context, entry outbox.Entry) error {
	query := s.DB.WithContext(ctx).Where("id = ? AND assignee_id = ?", entry.SubjectID, entry.RecipientID)
	project, err := database.FindOne[model.Project](query, outbox.ErrObsolete)
	if err != nil {
		return err
	}
	return s.Pusher.SendPush(ctx, *entry.RecipientID, notification.Push{
		Title:       "A transfer was assigned to you",
		Body:        "It is marked " + string(project.Urgency) + ". Open it to see the calls so far.",
		CollapseKey: "assignment:" + project.ID.String(),
		Data:        map[string]string{"type": "assignment", "projectId": project.ID.String()},
	})
}

// ReleaseMember passes a departing member's projects to newOwnerID and clears the member's assignments.
func ReleaseMember(tx *gorm.DB, memberID uuid.UUID, newOwnerID *uuid.UUID) error {
	if err := tx.Model(&model.Project{}).Where("owner_id = ?", memberID).Update("owner_id", newOwnerID).Error; err != nil {
		return err
	}
	return tx.Model(&model.Project{}).Where("assignee_id = ?", memberID).Update("assignee_id", nil).Error
}
