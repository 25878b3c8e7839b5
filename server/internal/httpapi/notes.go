package httpapi

import (
	"context"

	"wardline/server/internal/project"
)

func (h *Handlers) ListNotes(ctx context.Context, request ListNotesRequestObject) (ListNotesResponseObject, error) {
	list, err := h.Projects.ListNotes(ctx, getActor(ctx), request.ID, toPage(request.Params.Limit, request.Params.Offset))
	return ListNotes200JSONResponse{Items: convertItems(list.Items, toNote), HasMore: list.HasMore}, err
}

func (h *Handlers) CreateNote(ctx context.Context, request CreateNoteRequestObject) (CreateNoteResponseObject, error) {
	body := request.Body
	view, err := h.Projects.CreateNote(ctx, getActor(ctx), request.ID, project.NoteInput{
		ID:                     body.ID,
		Text:                   body.Text,
		Visibility:             body.Visibility,
		HospitalID:             body.HospitalID,
		Outcome:                body.Outcome,
		DeclineReason:          body.DeclineReason,
		AcceptingClinicianName: body.AcceptingClinicianName,
		CreatedAt:              body.CreatedAt,
	})
	return CreateNote201JSONResponse(toNote(view)), err
}

func (h *Handlers) UpdateNote(ctx context.Context, request UpdateNoteRequestObject) (UpdateNoteResponseObject, error) {
	body := request.Body
	view, err := h.Projects.UpdateNote(ctx, getActor(ctx), request.ID, request.NoteID, project.NotePatch{
		Text:                   body.Text,
		Visibility:             body.Visibility,
		HospitalID:             body.HospitalID,
		Outcome:                body.Outcome,
		DeclineReason:          body.DeclineReason,
		AcceptingClinicianName: body.AcceptingClinicianName,
	})
	return UpdateNote200JSONResponse(toNote(view)), err
}

func (h *Handlers) DeleteNote(ctx context.Context, request DeleteNoteRequestObject) (DeleteNoteResponseObject, error) {
	return DeleteNote204Response{}, h.Projects.DeleteNote(ctx, getActor(ctx), request.ID, request.NoteID)
}

func toNote(view project.NoteView) Note {
	return Note{
		ID:                     view.ID,
		ProjectID:              view.ProjectID,
		AuthorID:               view.AuthorID,
		AuthorName:             view.AuthorName,
		Text:                   view.Text,
		Visibility:             view.Visibility,
		HospitalID:             view.HospitalID,
		HospitalName:           view.HospitalName,
		Outcome:                view.Outcome,
		DeclineReason:          view.DeclineReason,
		AcceptingClinicianName: view.AcceptingClinicianName,
		CreatedAt:              view.CreatedAt,
		EditedAt:               view.EditedAt,
	}
}
