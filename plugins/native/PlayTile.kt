package {package}

import android.annotation.SuppressLint
import android.app.PendingIntent
import android.content.Intent
import android.net.Uri
import android.os.Build
import android.service.quicksettings.TileService

class PlayTile : TileService() {
  override fun onClick() {
    if (isLocked) unlockAndRun { play() } else play()
  }

  // Android 14 refuses the Intent overload, and earlier versions lack the other.
  @SuppressLint("StartActivityAndCollapseDeprecated")
  @Suppress("DEPRECATION")
  private fun play() {
    val link = Intent(Intent.ACTION_VIEW, Uri.parse("earleaf://play"), this, MainActivity::class.java)
      .addFlags(Intent.FLAG_ACTIVITY_NEW_TASK)
    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.UPSIDE_DOWN_CAKE) {
      startActivityAndCollapse(PendingIntent.getActivity(this, 0, link, PendingIntent.FLAG_IMMUTABLE))
    } else {
      startActivityAndCollapse(link)
    }
  }
}
