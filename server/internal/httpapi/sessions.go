package httpapi

import (
	"context"

	"wardline/server/internal/model"
)

func (h *Handlers) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	actor := getActor(ctx)
	return SignOut204Response{}, h.Sessions.End(ctx, actor, actor.SessionID)
}

func (h *Handlers) EndSession(ctx context.Context, request EndSessionRequestObject) (EndSessionResponseObject, error) {
	return EndSession204Response{}, h.Sessions.End(ctx, getActor(ctx), request.ID)
}

func (h *Handlers) SetPushToken(ctx context.Context, request SetPushTokenRequestObject) (SetPushTokenResponseObject, error) {
	return SetPushToken204Response{}, h.Sessions.SetPushToken(ctx, getActor(ctx), request.Body.PushToken)
}

func (h *Handlers) ListSessions(ctx context.Context, request ListSessionsRequestObject) (ListSessionsResponseObject, error) {
	actor := getActor(ctx)
	list, err := h.Sessions.List(ctx, actor, toPage(request.Params.Limit, request.Params.Offset))
	items := convertItems(list.Items, func(row model.Session) Session {
		return Session{
			ID: row.ID, DeviceName: row.DeviceName, IsCurrent: row.ID == actor.SessionID, CreatedAt: row.CreatedAt, LastUsedAt: row.LastUsedAt,
		}
	})
	return ListSessions200JSONResponse{Items: items, HasMore: list.HasMore}, err
}
